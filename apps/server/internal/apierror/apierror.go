// Package apierror defines the errors that reach a client. Any other error becomes a 500 or a 503.
package apierror

import (
	"errors"
	"fmt"
	"net/http"
	"os"
	"time"

	"rambla/internal/api"
)

// Error is a refusal with a stable code that the app translates.
type Error struct {
	Status      int
	Code        string
	Detail      string
	FieldErrors []api.FieldError
	RetryAfter  time.Duration
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Detail
}

// New returns an error whose detail is formatted from format and arguments.
func New(status int, code, format string, arguments ...any) *Error {
	return &Error{Status: status, Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

// NewInvalidInput returns a 400 that lists the fields at fault.
func NewInvalidInput(detail string, fieldErrors ...api.FieldError) *Error {
	return &Error{Status: http.StatusBadRequest, Code: "invalid_input", Detail: detail, FieldErrors: fieldErrors}
}

// NewInvalidField returns a 400 for one field.
func NewInvalidField(field, code, format string, arguments ...any) *Error {
	return NewInvalidInput(field+": "+fmt.Sprintf(format, arguments...), api.FieldError{Field: field, Code: code})
}

// NewUnreadableBody returns a 408 if readError is a timeout, and a 400 otherwise.
func NewUnreadableBody(readError error) *Error {
	if errors.Is(readError, os.ErrDeadlineExceeded) {
		return New(http.StatusRequestTimeout, "timeout", "request body did not arrive before the read timeout")
	}
	return NewInvalidInput("request body is malformed or incomplete")
}

// NewNotFound returns a 404. A record that the viewer may not see gets the same error as a missing one.
func NewNotFound(recordType string, id any) *Error {
	return New(http.StatusNotFound, "not_found", "%s %v not found", recordType, id)
}

// NewForbidden returns a 403.
func NewForbidden(code, format string, arguments ...any) *Error {
	return New(http.StatusForbidden, code, format, arguments...)
}

// NewConflict returns a 409.
func NewConflict(code, format string, arguments ...any) *Error {
	return New(http.StatusConflict, code, format, arguments...)
}
