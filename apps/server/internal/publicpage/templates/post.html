{{define "content"}}
{{- with $post := .Content}}
<article class="card">
  <p class="band tone-{{.Type}}">{{$.Translate (printf "section.%s" .Type)}}{{with .Category}} · {{.}}{{end}}</p>
  {{- if .PhotoKeys}}
  <div class="photos" tabindex="0" role="group" aria-label="{{$.Translate "post.photos"}}">
    {{- range $index, $_ := .PhotoKeys}}
    <img src="{{$post.BuildPhotoPath $index}}" alt="{{$post.Title}}"{{if $index}} loading="lazy"{{end}}>
    {{- end}}
  </div>
  {{- end}}
  <div class="card-body">
    {{- with .Notice}}<p class="banner tone-danger">{{.}}</p>{{end}}
    <h1 dir="auto">{{.Title}}</h1>
    {{- with .Price}}<p class="price">{{.}}</p>{{end}}
    {{- with .Details}}<div class="muted">{{range .}}<p>{{.}}</p>{{end}}</div>{{end}}
    {{- template "badges" .Badges}}
    {{- with .Body}}<p class="prose" dir="auto">{{.}}</p>{{end}}
    {{- with .Footnote}}<p class="banner tone-guide">{{.}}</p>{{end}}
  </div>
</article>
{{- with .EntriesHeading}}<h2>{{.}}</h2>{{end}}
{{- range .Entries}}
<section class="card card-body">
  <div>
    <h3>{{.Heading}}</h3>
    {{- with .Caption}}<p class="muted">{{.}}</p>{{end}}
  </div>
  {{- template "badges" .Badges}}
  <p class="prose" dir="auto">{{.Body}}</p>
  {{- with .Website}}<a class="button secondary" href="{{.}}">{{$.Translate "guide.officialPage"}}</a>{{end}}
</section>
{{- end}}
<aside class="invitation">
  <img src="/static/logo.svg" alt="" width="44" height="44">
  <p>{{.Invitation}}</p>
</aside>
{{- end}}
{{- template "storeLinks" .}}
{{end}}

{{define "actionBar"}}
<div class="action-bar"><a class="button" href="{{.Content.AppURL}}">{{.Translate "post.open"}}</a></div>
{{end}}

{{define "badges"}}
{{- with .}}<ul class="badges">{{range .}}<li class="tone-{{.Tone}}">{{.Text}}</li>{{end}}</ul>{{end}}
{{- end}}
