package publicpage

import (
	"bytes"
	"cmp"
	"fmt"
	"html/template"
	"net/http"
	"time"

	"rambla/internal/auth"
	"rambla/internal/config"
)

const contentSecurityPolicy = "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; " +
	"form-action 'self'; base-uri 'none'; frame-ancestors 'none'"

// page is a response before rendering. Templates read its exported fields.
type page struct {
	templateName string
	// status defaults to 200.
	status     int
	retryAfter time.Duration

	// Title, Description and ImagePath make the link preview. ImagePath defaults to the app's icon.
	Title       string
	Description string
	ImagePath   string
	IsIndexable bool
	Content     any
}

type templateData struct {
	page
	*locale
	URL, ImageURL string
	// LanguageQuery keeps a language that differs from the browser's across links and forms.
	LanguageQuery string
	OperatorName  string
	ContactEmail  string
	Apps          config.Apps
}

func parseTemplates() (map[string]*template.Template, error) {
	templates := map[string]*template.Template{}
	for _, name := range []string{"front", "post", "legal", "message", "deletion", "unsubscribe"} {
		parsed, err := template.ParseFS(files, "templates/layout.html", "templates/"+name+".html")
		if err != nil {
			return nil, fmt.Errorf("parse template %q: %w", name, err)
		}
		templates[name] = parsed
	}
	return templates, nil
}

func (s *site) writePage(w http.ResponseWriter, r *http.Request, l *locale, result page) {
	data := templateData{
		page:         result,
		locale:       l,
		URL:          s.Config.PublicURL + r.URL.EscapedPath(),
		ImageURL:     s.Config.PublicURL + cmp.Or(result.ImagePath, "/static/icon.png"),
		OperatorName: s.Config.OperatorName,
		ContactEmail: s.Config.ContactEmail,
		Apps:         s.Config.Apps,
	}
	if l.Language != auth.NegotiateLanguage(r) {
		data.LanguageQuery = "?lang=" + string(l.Language)
	}
	var body bytes.Buffer
	if err := s.templates[result.templateName].Execute(&body, data); err != nil {
		s.Logger.ErrorContext(r.Context(), "template failed", "template", result.templateName, "error", err)
		http.Error(w, l.Translate("failure.title"), http.StatusInternalServerError)
		return
	}

	header := w.Header()
	header.Set("Content-Type", "text/html; charset=utf-8")
	header.Set("Content-Language", string(l.Language))
	header.Set("Content-Security-Policy", contentSecurityPolicy)
	header.Set("X-Content-Type-Options", "nosniff")
	// An unsubscribe URL holds a token.
	header.Set("Referrer-Policy", "no-referrer")
	// A post's page must disappear as soon as the post is hidden.
	header.Set("Cache-Control", "private, no-cache")
	header.Add("Vary", "Accept-Language")
	w.WriteHeader(cmp.Or(result.status, http.StatusOK))
	_, _ = body.WriteTo(w) // A write error means that the client has disconnected.
}
