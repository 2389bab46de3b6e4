{{define "content"}}
<section class="card">
  <img class="illustration" src="/static/coast.svg" alt="" width="400" height="260">
  <div class="card-body">
    <h1>{{.Title}}</h1>
    <p>{{.Description}}</p>
    <a class="button" href="rambla://">{{.Translate "front.open"}}</a>
    {{- template "storeLinks" .}}
  </div>
</section>
<ul class="tiles">
  {{- range .Content}}
  <li class="tone-{{.}}">
    <h2>{{$.Translate (printf "front.%s.title" .)}}</h2>
    <p>{{$.Translate (printf "front.%s.message" .)}}</p>
  </li>
  {{- end}}
</ul>
{{- template "operator" .}}
{{end}}
