package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// Body is a JSON request body.
type Body = map[string]any

// Client calls the API as one user. Paths are relative to /v1.
// Every response is validated against the contract.
type Client struct {
	UserID uuid.UUID
	Email  string
	Token  string

	server *Server
	header http.Header
}

// WithToken returns a copy of the client that sends another session token.
func (c *Client) WithToken(token string) *Client {
	clone := *c
	clone.Token = token
	return &clone
}

// WithHeader returns a copy of the client that also sends the given header.
func (c *Client) WithHeader(name, value string) *Client {
	clone := *c
	clone.header = http.Header{}
	maps.Copy(clone.header, c.header)
	clone.header.Set(name, value)
	return &clone
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.SendJSON(http.MethodGet, path, nil) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.SendJSON(http.MethodDelete, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response {
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response { return c.SendJSON(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// SendJSON sends body as JSON, or no body if it is nil.
func (c *Client) SendJSON(method, path string, body any) *Response {
	response, err := c.TrySendJSON(method, path, body)
	require.NoError(c.server.t, err)
	return response
}

// Send sends a body of any content type.
func (c *Client) Send(method, path, contentType string, body io.Reader) *Response {
	response, err := c.TrySend(method, path, contentType, body)
	require.NoError(c.server.t, err)
	return response
}

// TrySendJSON is SendJSON for a server that may be down: it returns a connection error.
func (c *Client) TrySendJSON(method, path string, body any) (*Response, error) {
	var encoded bytes.Buffer
	if body != nil {
		require.NoError(c.server.t, json.NewEncoder(&encoded).Encode(body))
	}
	return c.TrySend(method, path, "application/json", &encoded)
}

// TrySend is Send for a server that may be down: it returns a connection error.
func (c *Client) TrySend(method, path, contentType string, body io.Reader) (*Response, error) {
	t := c.server.t
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+"/v1"+path, body)
	require.NoError(t, err)
	request.Header.Set("Content-Type", contentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	maps.Copy(request.Header, c.header)
	httpResponse, err := c.server.httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	if err != nil {
		return nil, err
	}
	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, t: t}
	response.requireContractConformance(request)
	return response, nil
}
