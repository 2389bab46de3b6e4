package publicpage

import (
	"errors"
	"net/http"
	"regexp"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"rambla/internal/apierror"
	"rambla/internal/auth"
	"rambla/internal/ratelimit"
)

const maxEmailLength = 254

var (
	emailPattern    = regexp.MustCompile(`^[^@\s\x00]+@[^@\s\x00]+$`)
	errInvalidEmail = apierror.NewInvalidField("email", "invalid_email", "is not an email address")
)

// deletionForm is the state of either step: requesting a code, or confirming with it.
type deletionForm struct {
	IsConfirmation bool
	Email          string
	EraseAnswers   bool
	// IsMailOff replaces the form with the other ways to delete an account.
	IsMailOff bool
	// Errors maps a field's name, or "form", to its message.
	Errors map[string]string
}

func (s *site) showCodeRequestForm(_ *http.Request, l *locale) (page, error) {
	return buildDeletionPage(l, deletionForm{IsMailOff: !s.Codes.IsMailConfigured}, nil)
}

func showConfirmationForm(_ *http.Request, l *locale) (page, error) {
	return buildDeletionPage(l, deletionForm{IsConfirmation: true}, nil)
}

// sendDeletionCode responds alike whether or not the address has an account.
func (s *site) sendDeletionCode(r *http.Request, l *locale) (page, error) {
	form, err := s.readDeletionForm(r)
	if err == nil {
		err = s.Codes.SendCode(r.Context(), auth.PurposeAccountDeletion, form.Email)
	}
	form.IsConfirmation = err == nil
	return buildDeletionPage(l, form, err)
}

func (s *site) confirmDeletion(r *http.Request, l *locale) (page, error) {
	form, err := s.readDeletionForm(r)
	form.IsConfirmation = true
	if err != nil {
		return buildDeletionPage(l, form, err)
	}
	userID, err := s.Codes.RedeemCode(r.Context(), auth.PurposeAccountDeletion, form.Email, r.PostFormValue("code"))
	if err != nil {
		return buildDeletionPage(l, form, err)
	}
	if err := s.Accounts.DeleteAccount(r.Context(), userID, form.EraseAnswers); err != nil {
		return page{}, err
	}
	return buildMessagePage(l, http.StatusOK, "deleted"), nil
}

// readDeletionForm counts the request against the client's "auth" limit and validates the address.
// It returns the form with an error too, so that the page keeps what was typed.
func (s *site) readDeletionForm(r *http.Request) (deletionForm, error) {
	form := deletionForm{
		Email:        norm.NFC.String(strings.TrimSpace(r.PostFormValue("email"))),
		EraseAnswers: r.PostFormValue("eraseAnswers") == "on",
		IsMailOff:    !s.Codes.IsMailConfigured,
	}
	if err := s.Limiter.CountRequest(r.Context(), "auth", ratelimit.BuildAddressKey(r, s.Config.TrustedProxies)); err != nil {
		return form, err
	}
	if !utf8.ValidString(form.Email) || utf8.RuneCountInString(form.Email) > maxEmailLength || !emailPattern.MatchString(form.Email) {
		return form, errInvalidEmail
	}
	return form, nil
}

// buildDeletionPage shows err in the form if it is a refusal, and returns any other error.
func buildDeletionPage(l *locale, form deletionForm, err error) (page, error) {
	result := page{templateName: "deletion", Title: l.Translate("deletion.title"), Description: l.Translate("deletion.message"), Content: &form}
	refusal, isRefusal := errors.AsType[*apierror.Error](err)
	if !isRefusal {
		return result, err
	}
	field, code := "form", refusal.Code
	if len(refusal.FieldErrors) > 0 {
		field, code = refusal.FieldErrors[0].Field, refusal.FieldErrors[0].Code
	}
	form.Errors = map[string]string{field: l.Translate("errors." + code)}
	result.status, result.retryAfter = refusal.Status, refusal.RetryAfter
	return result, nil
}
