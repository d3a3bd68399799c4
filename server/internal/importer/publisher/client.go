// Package publisher sends HTTP requests to a data publisher within its usage policy.
package publisher

import (
	"context"
	"errors"
	"fmt"
	"io"
	"maps"
	"net"
	"net/http"
	"net/url"
	"strconv"
	"time"

	"golang.org/x/time/rate"
)

const (
	connectTimeout  = 3 * time.Second
	requestTimeout  = 30 * time.Second
	maxAttemptCount = 4
	minRetryDelay   = 5 * time.Second
	maxRetryDelay   = 2 * time.Minute
)

// Policy holds the limits for one publisher.
type Policy struct {
	// Contact is the operator's email address or URL, sent in the User-Agent. It may be empty.
	Contact string
	// RequestsPerMinute is the maximum number of requests in any 60 seconds, retries included.
	RequestsPerMinute int
	// MaxBodyBytes limits a response body after decompression.
	MaxBodyBytes int64
}

// Client is an HTTP client for one publisher. It is not safe for concurrent use.
type Client struct {
	httpClient   *http.Client
	limiter      *rate.Limiter
	userAgent    string
	maxBodyBytes int64
	// retryAt is the end of the latest Retry-After interval, which can outlast an import.
	retryAt time.Time
}

// Response is a completely read response with status 200 or 304.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte
}

// NewClient creates a Client that applies policy.
func NewClient(policy Policy) *Client {
	userAgent := "Groundtrack/1.0"
	if policy.Contact != "" {
		userAgent += " (" + policy.Contact + ")"
	}
	transport := &http.Transport{
		Proxy:             http.ProxyFromEnvironment,
		DialContext:       (&net.Dialer{Timeout: connectTimeout}).DialContext,
		ForceAttemptHTTP2: true,
		IdleConnTimeout:   time.Minute,
	}
	// A token bucket admits its burst plus its refill within one minute, so each gets half of the limit.
	burst := policy.RequestsPerMinute / 2
	return &Client{
		httpClient:   &http.Client{Transport: transport, Timeout: requestTimeout},
		limiter:      rate.NewLimiter(rate.Every(time.Minute/time.Duration(burst)), burst),
		userAgent:    userAgent,
		maxBodyBytes: policy.MaxBodyBytes,
	}
}

// Get requests requestURL with the additional header. It retries only when the publisher asks for a retry,
// by status 429 or a Retry-After header (MediaWiki's maxlag error sends that header with status 200).
// Every other failure is returned immediately.
func (c *Client) Get(ctx context.Context, requestURL string, header http.Header) (Response, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, requestURL, nil)
	if err != nil {
		return Response{}, fmt.Errorf("create request: %w", err)
	}
	maps.Copy(request.Header, header)
	request.Header.Set("User-Agent", c.userAgent)

	response, err := c.sendWithRetries(request)
	if err != nil {
		// A url.Error repeats the query string, which can be several kilobytes long.
		if urlError, ok := errors.AsType[*url.Error](err); ok {
			err = urlError.Err
		}
		return Response{}, fmt.Errorf("GET %s%s: %w", request.URL.Host, request.URL.Path, err)
	}
	return response, nil
}

func (c *Client) sendWithRetries(request *http.Request) (Response, error) {
	for range maxAttemptCount {
		if err := c.waitUntilAllowed(request.Context()); err != nil {
			return Response{}, err
		}
		response, err := c.sendRequest(request)
		if err != nil {
			return Response{}, err
		}
		retryAfter := response.Header.Get("Retry-After")
		switch {
		case response.StatusCode == http.StatusTooManyRequests || retryAfter != "":
			c.retryAt = time.Now().Add(max(parseRetryAfter(retryAfter), minRetryDelay))
		case response.StatusCode == http.StatusOK || response.StatusCode == http.StatusNotModified:
			return response, nil
		default:
			return Response{}, fmt.Errorf("unexpected HTTP status %d", response.StatusCode)
		}
	}
	return Response{}, fmt.Errorf("still throttled after %d attempts", maxAttemptCount)
}

func (c *Client) waitUntilAllowed(ctx context.Context) error {
	delay := time.Until(c.retryAt)
	if delay > maxRetryDelay {
		return fmt.Errorf("throttled by Retry-After until %s", c.retryAt.UTC().Format(time.RFC3339))
	}
	select {
	case <-ctx.Done():
		return ctx.Err()
	case <-time.After(delay):
		return c.limiter.Wait(ctx)
	}
}

func (c *Client) sendRequest(request *http.Request) (Response, error) {
	response, err := c.httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()

	body, err := io.ReadAll(io.LimitReader(response.Body, c.maxBodyBytes+1))
	if err != nil {
		return Response{}, fmt.Errorf("read response body: %w", err)
	}
	if int64(len(body)) > c.maxBodyBytes {
		return Response{}, fmt.Errorf("response body exceeds the limit of %d bytes", c.maxBodyBytes)
	}
	return Response{StatusCode: response.StatusCode, Header: response.Header, Body: body}, nil
}

// parseRetryAfter converts a number of seconds or an HTTP date to a delay. Any other value gives 0.
func parseRetryAfter(value string) time.Duration {
	if seconds, err := strconv.Atoi(value); err == nil {
		return time.Duration(seconds) * time.Second
	}
	if retryAt, err := http.ParseTime(value); err == nil {
		return time.Until(retryAt)
	}
	return 0
}
