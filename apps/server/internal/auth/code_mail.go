package auth

import (
	"fmt"

	"rambla/internal/api"
	"rambla/internal/mail"
)

type codeText struct {
	// subjectFormat takes the action. bodyFormat takes the action, the code and its lifetime in minutes.
	subjectFormat, bodyFormat string
	actions                   map[CodePurpose]string
}

var codeTexts = map[api.Language]codeText{
	api.LanguageEn: {
		subjectFormat: "Your Rambla code to %s",
		bodyFormat: `Hello,

Use this code in Rambla to %s:

%s

It works once, for %d minutes. Don’t share it: we will never ask you for it.

If you didn’t ask for a code, ignore this message and nothing will change.
`,
		actions: map[CodePurpose]string{
			PurposePasswordReset:     "reset your password",
			PurposeEmailConfirmation: "confirm your email",
			PurposeAccountDeletion:   "delete your account",
		},
	},
	api.LanguageEs: {
		subjectFormat: "Tu código de Rambla para %s",
		bodyFormat: `Hola:

Usá este código en Rambla para %s:

%s

Sirve una sola vez, por %d minutos. No lo compartas: nunca te lo vamos a pedir.

Si no pediste un código, ignorá este mensaje y no va a cambiar nada.
`,
		actions: map[CodePurpose]string{
			PurposePasswordReset:     "restablecer tu contraseña",
			PurposeEmailConfirmation: "confirmar tu correo",
			PurposeAccountDeletion:   "eliminar tu cuenta",
		},
	},
}

func buildCodeMessage(purpose CodePurpose, language api.Language, code string) mail.Message {
	text := codeTexts[language]
	action := text.actions[purpose]
	return mail.Message{
		Subject: fmt.Sprintf(text.subjectFormat, action),
		Body:    fmt.Sprintf(text.bodyFormat, action, code, int(codeLifetime.Minutes())),
	}
}
