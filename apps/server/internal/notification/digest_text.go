package notification

import (
	"fmt"
	"strings"

	"github.com/google/uuid"

	"rambla/internal/api"
	"rambla/internal/mail"
	"rambla/internal/post"
)

const maxDigestItems = 20

type digestText struct {
	pluralSubject, remainder, unsubscribe string
	headings                              map[api.NotificationKind]string
}

var digestTexts = map[api.Language]digestText{
	api.LanguageEn: {
		pluralSubject: "You have %d new notifications",
		remainder:     "And %d more in the app.",
		unsubscribe:   "Stop these emails: %s",
		headings: map[api.NotificationKind]string{
			api.NotificationKindAnswerCreated:    "New answer",
			api.NotificationKindAnswerAccepted:   "Your answer was accepted",
			api.NotificationKindQuestionCreated:  "A question you could help with",
			api.NotificationKindEventChanged:     "An event you’re going to has changed",
			api.NotificationKindEventCancelled:   "An event you were going to is cancelled",
			api.NotificationKindPostHidden:       "Your post was hidden",
			api.NotificationKindPostRestored:     "Your post is visible again",
			api.NotificationKindProviderApproved: "The service you added is in the directory",
			api.NotificationKindListingMatched:   "A new home matches your alert",
			api.NotificationKindQueueItemAdded:   "New in the moderation queue",
		},
	},
	api.LanguageEs: {
		pluralSubject: "Tenés %d notificaciones nuevas",
		remainder:     "Y %d más en la app.",
		unsubscribe:   "Dejá de recibir estos correos: %s",
		headings: map[api.NotificationKind]string{
			api.NotificationKindAnswerCreated:    "Nueva respuesta",
			api.NotificationKindAnswerAccepted:   "Aceptaron tu respuesta",
			api.NotificationKindQuestionCreated:  "Una pregunta en la que podés ayudar",
			api.NotificationKindEventChanged:     "Cambió un evento al que vas",
			api.NotificationKindEventCancelled:   "Se canceló un evento al que ibas",
			api.NotificationKindPostHidden:       "Tu publicación quedó oculta",
			api.NotificationKindPostRestored:     "Tu publicación vuelve a estar visible",
			api.NotificationKindProviderApproved: "El servicio que agregaste ya está en el directorio",
			api.NotificationKindListingMatched:   "Hay una vivienda nueva para tu alerta",
			api.NotificationKindQueueItemAdded:   "Algo nuevo para moderar",
		},
	},
}

func composeDigest(language api.Language, items []api.Notification, publicURL string, unsubscribeToken uuid.UUID) mail.Message {
	text := digestTexts[language]
	unsubscribeURL := publicURL + "/unsubscribe/" + unsubscribeToken.String()
	var paragraphs []string
	for _, item := range items[:min(len(items), maxDigestItems)] {
		lines := []string{text.headings[item.Kind]}
		if item.Post != nil && item.Post.Title != "" {
			lines = append(lines, item.Post.Title)
		}
		// A hidden or queued post may have no public page.
		if item.Kind != api.NotificationKindPostHidden && item.Kind != api.NotificationKindQueueItemAdded {
			lines = append(lines, publicURL+post.BuildPath(*item.Post))
		}
		paragraphs = append(paragraphs, strings.Join(lines, "\n"))
	}
	if len(items) > maxDigestItems {
		paragraphs = append(paragraphs, fmt.Sprintf(text.remainder, len(items)-maxDigestItems))
	}
	paragraphs = append(paragraphs, fmt.Sprintf(text.unsubscribe, unsubscribeURL))

	subject := text.headings[items[0].Kind]
	if len(items) > 1 {
		subject = fmt.Sprintf(text.pluralSubject, len(items))
	}
	return mail.Message{Subject: "Rambla: " + subject, Body: strings.Join(paragraphs, "\n\n") + "\n", UnsubscribeURL: unsubscribeURL}
}
