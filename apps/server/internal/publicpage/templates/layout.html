<!doctype html>
<html lang="{{.Language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{.Title}} · Rambla</title>
  <meta name="description" content="{{.Description}}">
  <meta property="og:site_name" content="Rambla">
  <meta property="og:type" content="website">
  <meta property="og:title" content="{{.Title}}">
  <meta property="og:description" content="{{.Description}}">
  <meta property="og:url" content="{{.URL}}">
  <meta property="og:image" content="{{.ImageURL}}">
  {{- if not .IsIndexable}}
  <meta name="robots" content="noindex">
  {{- end}}
  <meta name="color-scheme" content="light dark">
  <meta name="theme-color" content="#0A3A57">
  <link rel="icon" href="/static/logo.svg">
  <link rel="apple-touch-icon" href="/static/icon.png">
  <link rel="stylesheet" href="/static/theme.css">
  <link rel="stylesheet" href="/static/style.css">
</head>
<body>
  <header class="site-header">
    <a class="brand" href="/{{.LanguageQuery}}"><img src="/static/logo.svg" alt="" width="32" height="32">Rambla</a>
    {{- if eq .Language "es"}}
    <a class="language" href="?lang=en" lang="en">English</a>
    {{- else}}
    <a class="language" href="?lang=es" lang="es">Español</a>
    {{- end}}
  </header>
  <main>{{template "content" .}}</main>
  <footer class="site-footer">
    <a href="/legal/terms{{.LanguageQuery}}">{{.LegalPages.terms.Title}}</a>
    <a href="/legal/rules{{.LanguageQuery}}">{{.LegalPages.rules.Title}}</a>
    <a href="/legal/privacy{{.LanguageQuery}}">{{.LegalPages.privacy.Title}}</a>
    <a href="/delete-account{{.LanguageQuery}}">{{.Translate "deletion.title"}}</a>
  </footer>
  {{- block "actionBar" .}}{{end}}
</body>
</html>

{{- define "storeLinks"}}
{{- if or .Apps.AppStoreURL .Apps.PlayStoreURL}}
<div class="buttons">
  {{- with .Apps.AppStoreURL}}<a class="button secondary" href="{{.}}">{{$.Translate "store.apple"}}</a>{{end}}
  {{- with .Apps.PlayStoreURL}}<a class="button secondary" href="{{.}}">{{$.Translate "store.google"}}</a>{{end}}
</div>
{{- end}}
{{- end}}

{{- define "operator"}}
<p class="muted">
  {{- .Translate "legal.operator" .OperatorName}}{{with .ContactEmail}} · <a href="mailto:{{.}}">{{.}}</a>{{end -}}
</p>
{{- end}}
