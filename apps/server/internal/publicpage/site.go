// Package publicpage serves the HTML pages that open without the app: shared posts, the legal
// texts, account deletion and unsubscribing. They use no JavaScript and no cookies.
package publicpage

import (
	"context"
	"embed"
	"errors"
	"html/template"
	"log/slog"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/klauspost/compress/gzhttp"

	"rambla/internal/account"
	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/auth"
	"rambla/internal/config"
	"rambla/internal/database"
	"rambla/internal/post"
	"rambla/internal/ratelimit"
)

const (
	requestTimeout = 15 * time.Second
	maxFormBytes   = 4 << 10
)

//go:embed static templates texts
var files embed.FS

// Options holds what the pages read and change.
type Options struct {
	Config config.Config
	// API is called as a signed-out visitor, so a page shows nothing that the API would refuse one.
	API      api.StrictServerInterface
	Accounts *account.Handler
	Codes    *auth.Codes
	Limiter  *ratelimit.Limiter
	Pool     *pgxpool.Pool
	Logger   *slog.Logger
}

type site struct {
	Options
	templates map[string]*template.Template
	locales   map[api.Language]*locale
}

// pageBuilder returns the page for a request. An error becomes an error page.
type pageBuilder func(r *http.Request, l *locale) (page, error)

// Mount adds the pages to mux, and a 404 page for every path that mux does not otherwise serve.
func Mount(mux *http.ServeMux, options Options) error {
	templates, err := parseTemplates()
	if err != nil {
		return err
	}
	locales, err := loadLocales()
	if err != nil {
		return err
	}
	s := &site{Options: options, templates: templates, locales: locales}

	buildersByPattern := map[string]pageBuilder{
		"/":                            buildMissingPage,
		"GET /{$}":                     buildFrontPage,
		"GET /legal/{name}":            buildLegalPage,
		"GET /delete-account":          s.showCodeRequestForm,
		"POST /delete-account":         s.sendDeletionCode,
		"GET /delete-account/confirm":  showConfirmationForm,
		"POST /delete-account/confirm": s.confirmDeletion,
		"GET /unsubscribe/{token}":     showUnsubscribeForm,
		"POST /unsubscribe/{token}":    s.disableMail,
	}
	for postType, loadPost := range postLoaders {
		buildersByPattern["GET "+post.SectionPaths[postType]+"/{id}"] = s.newPostPageBuilder(postType, loadPost)
	}
	for pattern, buildPage := range buildersByPattern {
		mux.Handle(pattern, gzhttp.GzipHandler(s.newPageHandler(buildPage)))
	}
	mux.Handle("GET /static/{name}", gzhttp.GzipHandler(http.HandlerFunc(serveStaticFile)))
	mountAssociationFiles(mux, options.Config.Apps)
	return nil
}

func (s *site) newPageHandler(buildPage pageBuilder) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		l, ok := s.locales[api.Language(r.URL.Query().Get("lang"))]
		if !ok {
			l = s.locales[auth.NegotiateLanguage(r)]
		}
		ctx, cancel := context.WithTimeout(auth.WithViewer(r.Context(), auth.Viewer{Language: l.Language}), requestTimeout)
		defer cancel()
		r = r.WithContext(ctx)
		r.Body = http.MaxBytesReader(w, r.Body, maxFormBytes)

		result, err := buildPage(r, l)
		if err != nil {
			result = s.buildErrorPage(r, l, err)
		}
		if result.retryAfter > 0 {
			w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(result.retryAfter.Seconds()))))
		}
		s.writePage(w, r, l, result)
	}
}

func (s *site) buildErrorPage(r *http.Request, l *locale, err error) page {
	if refusal, ok := errors.AsType[*apierror.Error](err); ok && refusal.Status == http.StatusNotFound {
		return buildMessagePage(l, http.StatusNotFound, "notFound")
	}
	if !errors.Is(r.Context().Err(), context.Canceled) {
		s.Logger.ErrorContext(r.Context(), "request failed", "route", r.Pattern, "error", err)
	}
	if database.IsUnavailable(err) {
		return buildMessagePage(l, http.StatusServiceUnavailable, "failure")
	}
	return buildMessagePage(l, http.StatusInternalServerError, "failure")
}

func serveStaticFile(w http.ResponseWriter, r *http.Request) {
	w.Header().Set("Cache-Control", "public, max-age=86400")
	w.Header().Set("X-Content-Type-Options", "nosniff")
	http.ServeFileFS(w, r, files, "static/"+r.PathValue("name"))
}
