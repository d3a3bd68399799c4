package publisher

import (
	"compress/gzip"
	"context"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const testURL = "http://publisher.invalid/data"

var testPolicy = Policy{Contact: "ops@example.org", RequestsPerMinute: 200, MaxBodyBytes: 1000}

// fakeTransport answers without a network, so that tests can run on synctest's clock.
type fakeTransport struct {
	// handlers answer the first requests in order. Later requests get an empty 200.
	handlers     []http.HandlerFunc
	requestTimes []time.Time
}

func (f *fakeTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	requestIndex := len(f.requestTimes)
	f.requestTimes = append(f.requestTimes, time.Now())
	recorder := httptest.NewRecorder()
	if requestIndex < len(f.handlers) {
		f.handlers[requestIndex](recorder, request)
	}
	if err := request.Context().Err(); err != nil {
		return nil, err
	}
	return recorder.Result(), nil
}

func createClient(handlers ...http.HandlerFunc) (*Client, *fakeTransport) {
	transport := &fakeTransport{handlers: handlers}
	client := NewClient(testPolicy)
	client.httpClient.Transport = transport
	return client, transport
}

func createStatusHandler(status int, retryAfter string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Retry-After", retryAfter)
		writer.WriteHeader(status)
	}
}

func requestFromServer(t *testing.T, handler http.HandlerFunc) (Response, error) {
	t.Helper()
	server := httptest.NewServer(handler)
	defer server.Close()
	return NewClient(testPolicy).Get(t.Context(), server.URL, nil)
}

func TestGetSendsContactInUserAgent(t *testing.T) {
	actual, err := requestFromServer(t, func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Received-User-Agent", request.UserAgent())
	})

	require.NoError(t, err)
	assert.Equal(t, "Groundtrack/1.0 (ops@example.org)", actual.Header.Get("Received-User-Agent"))
}

func TestGetWaitsBeforeRetry(t *testing.T) {
	cases := map[string]struct {
		status     int
		retryAfter string
		expected   time.Duration
	}{
		"429 with seconds":        {http.StatusTooManyRequests, "42", 42 * time.Second},
		"429 with an HTTP date":   {http.StatusTooManyRequests, "Sat, 01 Jan 2000 00:01:00 GMT", time.Minute},
		"429 without Retry-After": {http.StatusTooManyRequests, "", 5 * time.Second},
		"503 with Retry-After":    {http.StatusServiceUnavailable, "10", 10 * time.Second},
		"maxlag below 5 seconds":  {http.StatusOK, "1", 5 * time.Second},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			synctest.Test(t, func(t *testing.T) {
				client, transport := createClient(createStatusHandler(testCase.status, testCase.retryAfter))

				_, err := client.Get(t.Context(), testURL, nil)

				require.NoError(t, err)
				assert.Equal(t, testCase.expected, transport.requestTimes[1].Sub(transport.requestTimes[0]))
			})
		})
	}
}

func TestGetFailsAfterFourThrottledAttempts(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		throttle := createStatusHandler(http.StatusTooManyRequests, "5")
		client, _ := createClient(throttle, throttle, throttle, throttle)

		_, err := client.Get(t.Context(), testURL, nil)

		assert.ErrorContains(t, err, "still throttled after 4 attempts")
	})
}

func TestGetSendsNothingDuringLongRetryAfter(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client, transport := createClient(createStatusHandler(http.StatusTooManyRequests, "3600"))
		_, err := client.Get(t.Context(), testURL, nil)
		require.Error(t, err)
		time.Sleep(10 * time.Minute)

		_, err = client.Get(t.Context(), testURL, nil)

		require.ErrorContains(t, err, "throttled by Retry-After until 2000-01-01T01:00:00Z")
		assert.Len(t, transport.requestTimes, 1)
	})
}

func TestGetStopsWaitingWhenContextEnds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client, transport := createClient(createStatusHandler(http.StatusTooManyRequests, "60"))
		ctx, cancel := context.WithTimeout(t.Context(), time.Second)
		defer cancel()

		_, err := client.Get(ctx, testURL, nil)

		require.ErrorIs(t, err, context.DeadlineExceeded)
		assert.Equal(t, time.Second, time.Since(transport.requestTimes[0]))
	})
}

func TestGetKeepsToRateLimitInEveryMinute(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client, transport := createClient()

		for range 500 {
			_, err := client.Get(t.Context(), testURL, nil)
			require.NoError(t, err)
		}

		for index, requestTime := range transport.requestTimes[testPolicy.RequestsPerMinute:] {
			require.Greater(t, requestTime.Sub(transport.requestTimes[index]), time.Minute)
		}
	})
}

func TestGetTimesOutOnStalledResponse(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client, transport := createClient(func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() })

		_, err := client.Get(t.Context(), testURL, nil)

		require.ErrorIs(t, err, context.DeadlineExceeded)
		assert.Equal(t, 30*time.Second, time.Since(transport.requestTimes[0]))
	})
}

func TestGetDoesNotRetryServerError(t *testing.T) {
	client, _ := createClient(createStatusHandler(http.StatusInternalServerError, ""))

	_, err := client.Get(t.Context(), testURL, nil)

	assert.EqualError(t, err, "GET publisher.invalid/data: unexpected HTTP status 500")
}

func TestGetOmitsQueryFromConnectionError(t *testing.T) {
	server := httptest.NewServer(http.NotFoundHandler())
	server.Close()

	_, err := NewClient(testPolicy).Get(t.Context(), server.URL+"/api?titles=Example", nil)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "titles")
}

func TestGetLimitsDecompressedBodySize(t *testing.T) {
	_, err := requestFromServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Encoding", "gzip")
		compressor := gzip.NewWriter(writer)
		_, _ = compressor.Write(make([]byte, 1001))
		_ = compressor.Close()
	})

	assert.ErrorContains(t, err, "response body exceeds the limit of 1000 bytes")
}

func TestGetRejectsTruncatedBody(t *testing.T) {
	_, err := requestFromServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Length", "100")
		_, _ = writer.Write([]byte("{}"))
	})

	assert.ErrorContains(t, err, "read response body: unexpected EOF")
}
