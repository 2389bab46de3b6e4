package publicpage

import (
	"fmt"
	"net/http"
	"time"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/legal"
)

type legalView struct {
	legal.Page
	UpdatedText string
}

func buildFrontPage(_ *http.Request, l *locale) (page, error) {
	return page{
		templateName: "front", Title: l.Translate("front.title"), Description: l.Translate("front.message"), IsIndexable: true,
		Content: []api.PostType{
			api.PostTypeGuide, api.PostTypeQuestion, api.PostTypeListing, api.PostTypeProvider, api.PostTypeClassified, api.PostTypeEvent,
		},
	}, nil
}

func buildLegalPage(r *http.Request, l *locale) (page, error) {
	name := r.PathValue("name")
	legalPage, ok := l.LegalPages[name]
	if !ok {
		return page{}, apierror.NewNotFound("legal page", name)
	}
	updatedOn, err := time.ParseInLocation(time.DateOnly, legalPage.UpdatedOn, l.timeZone)
	if err != nil {
		return page{}, fmt.Errorf("parse updatedOn of legal page %q: %w", name, err)
	}
	return page{
		templateName: "legal", Title: legalPage.Title, Description: legalPage.Summary, IsIndexable: true,
		Content: legalView{Page: legalPage, UpdatedText: l.Translate("legal.updatedOn", l.formatDate(updatedOn))},
	}, nil
}

func buildMissingPage(_ *http.Request, l *locale) (page, error) {
	return buildMessagePage(l, http.StatusNotFound, "notFound"), nil
}

// buildMessagePage shows the texts keyPrefix.title and keyPrefix.message.
func buildMessagePage(l *locale, status int, keyPrefix string) page {
	return page{templateName: "message", status: status, Title: l.Translate(keyPrefix + ".title"), Description: l.Translate(keyPrefix + ".message")}
}
