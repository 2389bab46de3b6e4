{{define "content"}}
<div>
  <h1>{{.Title}}</h1>
  <p class="muted">{{.Content.UpdatedText}}</p>
</div>
<p class="banner tone-question">{{.Description}}</p>
{{- range .Content.Sections}}
<section class="card card-body">
  <h2>{{.Heading}}</h2>
  {{- range .Paragraphs}}<p>{{.}}</p>{{end}}
</section>
{{- end}}
{{- template "operator" .}}
{{end}}
