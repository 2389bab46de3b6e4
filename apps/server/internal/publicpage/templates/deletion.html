{{define "content"}}
<h1>{{.Title}}</h1>
{{- if .Content.IsMailOff}}
<p class="banner tone-guide">{{.Translate "errors.mail_not_configured"}}</p>
{{- else if .Content.IsConfirmation}}
{{- template "confirmationForm" .}}
{{- else}}
{{- template "codeRequestForm" .}}
{{- end}}
<section class="card card-body">
  <h2>{{.Translate "deletion.removed.title"}}</h2>
  <ul class="bullets">
    <li>{{.Translate "deletion.removed.profile"}}</li>
    <li>{{.Translate "deletion.removed.posts"}}</li>
    <li>{{.Translate "deletion.removed.activity"}}</li>
  </ul>
  <h2>{{.Translate "deletion.kept.title"}}</h2>
  <ul class="bullets">
    <li>{{.Translate "deletion.kept.answers"}}</li>
    <li>{{.Translate "deletion.kept.shared"}}</li>
    <li>{{.Translate "deletion.kept.moderation"}}</li>
  </ul>
  <p class="muted">{{.Translate "deletion.backups"}}</p>
</section>
{{- template "operator" .}}
{{end}}

{{define "codeRequestForm"}}
<form class="card card-body" method="post" action="/delete-account{{.LanguageQuery}}">
  <p>{{.Description}}</p>
  {{- template "emailField" .}}
  <button class="button">{{.Translate "deletion.sendCode"}}</button>
  <a class="text-button" href="/delete-account/confirm{{.LanguageQuery}}">{{.Translate "deletion.hasCode"}}</a>
</form>
{{end}}

{{define "confirmationForm"}}
<form class="card card-body" method="post" action="/delete-account/confirm{{.LanguageQuery}}">
  {{- if and .Content.Email (not .Content.Errors)}}
  <p class="banner tone-success" role="status">{{.Translate "deletion.codeSent"}}</p>
  {{- end}}
  {{- template "emailField" .}}
  <div class="field">
    <label for="code">{{.Translate "deletion.code"}}</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" maxlength="20" required
      {{- if .Content.Errors.code}} aria-invalid="true" aria-describedby="code-error" autofocus{{end}}>
    {{- with .Content.Errors.code}}<p id="code-error" class="field-error">{{.}}</p>{{end}}
  </div>
  <label class="checkbox">
    <input type="checkbox" name="eraseAnswers"{{if .Content.EraseAnswers}} checked{{end}}>
    <span><strong>{{.Translate "deletion.eraseAnswers"}}</strong><br><span class="muted">{{.Translate "deletion.eraseAnswersHint"}}</span></span>
  </label>
  <p class="banner tone-danger">{{.Translate "deletion.warning"}}</p>
  <button class="button danger">{{.Translate "deletion.submit"}}</button>
  <a class="text-button" href="/delete-account{{.LanguageQuery}}">{{.Translate "deletion.newCode"}}</a>
</form>
{{end}}

{{define "emailField"}}
{{- with .Content.Errors.form}}<p class="banner tone-danger" role="alert">{{.}}</p>{{end}}
<div class="field">
  <label for="email">{{.Translate "deletion.email"}}</label>
  <input id="email" name="email" type="email" autocomplete="email" maxlength="254" required value="{{.Content.Email}}"
    {{- if .Content.Errors.email}} aria-invalid="true" aria-describedby="email-error" autofocus{{end}}>
  {{- with .Content.Errors.email}}<p id="email-error" class="field-error">{{.}}</p>{{end}}
</div>
{{- end}}
