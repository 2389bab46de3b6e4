{{define "content"}}
<form class="card card-body" method="post">
  <h1>{{.Title}}</h1>
  <p>{{.Description}}</p>
  <button class="button">{{.Translate "unsubscribe.submit"}}</button>
</form>
{{end}}
