package httpserver

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/routers"

	"rambla"
	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/auth"
	"rambla/internal/ratelimit"
)

const (
	apiPrefix = "/v1"
	// requestTimeout matches the app's timeout for every call but an upload.
	requestTimeout = 15 * time.Second
	// uploadBodyTimeout matches the app's timeout for an upload. uploadTimeout adds time to decode it.
	uploadBodyTimeout = 60 * time.Second
	uploadTimeout     = uploadBodyTimeout + 5*time.Second
)

// operation is what the contract says about one route.
type operation struct {
	route         *routers.Route
	access        auth.Access
	rateLimitName string
	timeout       time.Duration
}

// apiRouter receives the generated handlers and mounts each behind its operation's checks.
type apiRouter struct {
	*http.ServeMux
	operationsByPattern map[string]operation
	sessions            *auth.Sessions
	limiter             *ratelimit.Limiter
	logger              *slog.Logger
	trustedProxies      []netip.Prefix
	compression         *compressor
}

func mountAPI(mux *http.ServeMux, handlers api.StrictServerInterface, sessions *auth.Sessions, limiter *ratelimit.Limiter, options Options) error {
	operationsByPattern, err := loadOperations()
	if err != nil {
		return err
	}
	compression, err := newCompressor()
	if err != nil {
		return err
	}
	writeInvalidInput := func(w http.ResponseWriter, _ *http.Request, err error) {
		// A truncated link has a malformed ID, and the app shows it as a missing post.
		if formatError, ok := errors.AsType[*api.InvalidParamFormatError](err); ok && formatError.ParamName == "id" {
			writeProblem(w, apierror.NewNotFound("record", "with a malformed id"))
			return
		}
		writeProblem(w, apierror.NewInvalidInput(err.Error()))
	}
	strictHandlers := api.NewStrictHandlerWithOptions(handlers, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc: writeInvalidInput,
		ResponseErrorHandlerFunc: func(w http.ResponseWriter, r *http.Request, err error) {
			writeError(options.Logger, w, r, sessions.ConvertDeletedAccountError(r.Context(), err))
		},
	})
	api.HandlerWithOptions(strictHandlers, api.StdHTTPServerOptions{
		BaseURL: apiPrefix,
		BaseRouter: &apiRouter{
			ServeMux:            mux,
			operationsByPattern: operationsByPattern,
			sessions:            sessions,
			limiter:             limiter,
			logger:              options.Logger,
			trustedProxies:      options.Config.TrustedProxies,
			compression:         compression,
		},
		ErrorHandlerFunc: writeInvalidInput,
	})
	mux.HandleFunc(apiPrefix+"/", func(w http.ResponseWriter, r *http.Request) {
		writeProblem(w, apierror.NewNotFound("route", r.Method+" "+r.URL.Path))
	})
	return nil
}

func loadOperations() (map[string]operation, error) {
	contract, err := rambla.LoadContract()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	operationsByPattern := map[string]operation{}
	for path, pathItem := range contract.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			access, err := auth.ParseAccess(definition.Extensions["x-access"])
			if err != nil {
				return nil, fmt.Errorf("operation %s: %w", definition.OperationID, err)
			}
			rateLimitName, _ := definition.Extensions["x-rate-limit"].(string)
			if rateLimitName == "" && method != http.MethodGet {
				rateLimitName = "write"
			}
			timeout := requestTimeout
			if definition.RequestBody != nil && findJSONBodySchema(definition) == nil {
				timeout = uploadTimeout
			}
			route := &routers.Route{Spec: contract, Path: path, PathItem: pathItem, Method: method, Operation: definition}
			operationsByPattern[method+" "+apiPrefix+path] = operation{route, access, rateLimitName, timeout}
		}
	}
	return operationsByPattern, nil
}

// HandleFunc implements api.ServeMux.
func (a *apiRouter) HandleFunc(pattern string, handle func(http.ResponseWriter, *http.Request)) {
	operation := a.operationsByPattern[pattern]
	if operation.route.Method == http.MethodGet {
		handle = withETag(handle, operation.access, a.compression)
	} else {
		handle = a.compression.wrapHandler(http.HandlerFunc(handle))
	}
	a.ServeMux.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), operation.timeout)
		defer cancel()
		viewer, err := a.authorizeRequest(ctx, r, operation)
		if err != nil {
			writeError(a.logger, w, r, err)
			return
		}
		if err := validateRequest(w, r, operation.route); err != nil {
			writeError(a.logger, w, r, err)
			return
		}
		handle(w, r.WithContext(auth.WithViewer(ctx, viewer)))
	})
}

// authorizeRequest authenticates the caller, then enforces the operation's access level and rate limit.
func (a *apiRouter) authorizeRequest(ctx context.Context, r *http.Request, operation operation) (auth.Viewer, error) {
	var viewer auth.Viewer
	if header := r.Header.Get("Authorization"); header != "" {
		_, token, _ := strings.Cut(header, " ")
		var err error
		if viewer, err = a.sessions.Authenticate(ctx, token); err != nil {
			return viewer, err
		}
	}
	viewer.Language = auth.NegotiateLanguage(r)
	if err := viewer.Authorize(operation.access); err != nil || operation.rateLimitName == "" {
		return viewer, err
	}
	rateLimitKey := viewer.ID.String()
	if operation.access == auth.AccessPublic {
		rateLimitKey = ratelimit.BuildAddressKey(r, a.trustedProxies)
	}
	return viewer, a.limiter.CountRequest(ctx, operation.rateLimitName, rateLimitKey)
}
