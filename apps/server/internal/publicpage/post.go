package publicpage

import (
	"context"
	"fmt"
	"html/template"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/post"
)

const (
	// appURLPrefix is the app's own scheme. An https link to the current site would stay in the browser.
	appURLPrefix = "rambla:/"
	separator    = " · "
)

// postView is what post.html shows of any type of post. It has no field for contact details.
type postView struct {
	Type     api.PostType
	Category string
	Title    string
	Price    string
	// Notice says that the post no longer applies, as when an ad is sold.
	Notice    string
	Details   []string
	Badges    []badge
	Body      string
	Footnote  string
	PhotoKeys []string
	// Entries are a question's answers or a guide's steps.
	Entries        []entry
	EntriesHeading string
	// Invitation says what more the app offers for this post.
	Invitation string
	AppURL     template.URL
}

type entry struct {
	Heading, Caption, Body, Website string
	Badges                          []badge
}

type badge struct {
	// Tone is the suffix of a tone-* class in theme.css.
	Tone, Text string
}

type postLoader func(ctx context.Context, server api.StrictServerInterface, l *locale, id uuid.UUID) (postView, error)

var postLoaders = map[api.PostType]postLoader{
	api.PostTypeQuestion:   loadQuestion,
	api.PostTypeListing:    loadListing,
	api.PostTypeClassified: loadClassified,
	api.PostTypeEvent:      loadEvent,
	api.PostTypeProvider:   loadProvider,
	api.PostTypeGuide:      loadGuide,
	api.PostTypeNews:       loadNewsItem,
}

func (s *site) newPostPageBuilder(postType api.PostType, loadPost postLoader) pageBuilder {
	isEditorial := post.Post{Type: postType}.IsEditorial()
	return func(r *http.Request, l *locale) (page, error) {
		id, err := parsePathUUID(r, "id")
		if err != nil {
			return page{}, err
		}
		view, err := loadPost(r.Context(), s.API, l, id)
		if err != nil {
			return page{}, err
		}
		view.Type = postType
		view.Invitation = l.Translate("invitation." + string(postType))
		view.AppURL = template.URL(appURLPrefix + post.BuildPath(api.PostSummary{Type: postType, ID: id}))
		if !isEditorial {
			view.redactContacts(l)
		}
		result := page{
			templateName: "post",
			Title:        view.Title,
			Description:  buildExcerpt(joinNonEmpty(separator, view.Notice, view.Price, strings.Join(view.Details, separator), view.Body)),
			IsIndexable:  isEditorial,
			Content:      &view,
		}
		if len(view.PhotoKeys) > 0 {
			result.ImagePath = view.BuildPhotoPath(0)
		}
		return result, nil
	}
}

// BuildPhotoPath returns the path of the photo at index, in a size that link previews accept.
func (v *postView) BuildPhotoPath(index int) string {
	return "/v1/photos/" + v.PhotoKeys[index] + "?width=640"
}

func (v *postView) redactContacts(l *locale) {
	v.Title, v.Body = redactContacts(l, v.Title), redactContacts(l, v.Body)
	for index, detail := range v.Details {
		v.Details[index] = redactContacts(l, detail)
	}
	for index, item := range v.Entries {
		v.Entries[index].Heading, v.Entries[index].Body = redactContacts(l, item.Heading), redactContacts(l, item.Body)
	}
}

// parsePathUUID returns the path value called name, or a 404 if it is not a UUID.
func parsePathUUID(r *http.Request, name string) (uuid.UUID, error) {
	id, err := uuid.Parse(r.PathValue(name))
	if err != nil {
		return uuid.Nil, apierror.NewNotFound("UUID in path value", name)
	}
	return id, nil
}

// unwrapResponse returns the result of an API operation as its 200 response.
func unwrapResponse[Response any](response any, err error) (Response, error) {
	typed, ok := response.(Response)
	if err == nil && !ok {
		return typed, fmt.Errorf("response has type %T, expected %T", response, typed)
	}
	return typed, err
}

// getValue returns *pointer, or the zero value if pointer is nil.
func getValue[T any](pointer *T) (value T) {
	if pointer != nil {
		value = *pointer
	}
	return value
}
