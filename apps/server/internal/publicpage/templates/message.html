{{define "content"}}
<section class="card">
  <img class="illustration" src="/static/coast.svg" alt="" width="400" height="260">
  <div class="card-body">
    <h1>{{.Title}}</h1>
    <p>{{.Description}}</p>
    <a class="button secondary" href="/{{.LanguageQuery}}">{{.Translate "message.frontPage"}}</a>
  </div>
</section>
{{end}}
