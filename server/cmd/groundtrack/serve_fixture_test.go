package main

import (
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"os/exec"
	"regexp"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 10 * time.Millisecond
)

var listenAddressPattern = regexp.MustCompile(`msg=serving address=(\S+)\n`)

// serverProcess is a running "groundtrack serve".
type serverProcess struct {
	t       *testing.T
	command *exec.Cmd
	logPath string
	address string
}

type httpResponse struct {
	header http.Header
	body   string
}

// startServer returns once the server accepts requests. The server is killed when the test ends.
func (f commandFixture) startServer() serverProcess {
	f.t.Helper()
	logFile, err := os.CreateTemp(f.t.TempDir(), "log")
	require.NoError(f.t, err)
	defer logFile.Close()
	server := serverProcess{t: f.t, command: f.buildCommand("serve"), logPath: logFile.Name()}
	server.command.Stderr = logFile
	require.NoError(f.t, server.command.Start())
	f.t.Cleanup(func() {
		_ = server.command.Wait()
		f.t.Log(server.readLog())
		assert.NotContains(f.t, server.readLog(), "DATA RACE")
	})

	server.waitForLog(listenAddressPattern.String())
	server.address = listenAddressPattern.FindStringSubmatch(server.readLog())[1]
	return server
}

func (s serverProcess) sendTerminationSignal() {
	s.t.Helper()
	require.NoError(s.t, s.command.Process.Signal(syscall.SIGTERM))
}

func (s serverProcess) readLog() string {
	content, err := os.ReadFile(s.logPath)
	require.NoError(s.t, err)
	return string(content)
}

func (s serverProcess) waitForLog(pattern string) {
	s.t.Helper()
	require.EventuallyWithT(s.t, func(t *assert.CollectT) { assert.Regexp(t, pattern, s.readLog()) }, waitTimeout, pollInterval)
}

func (s serverProcess) waitUntilListenerIsClosed() {
	s.t.Helper()
	require.Eventually(s.t, func() bool {
		connection, err := s.openConnection()
		if err == nil {
			connection.Close()
		}
		return err != nil
	}, waitTimeout, pollInterval)
}

// waitForStatus requests path until the response has expectedStatus, and returns that response.
func (s serverProcess) waitForStatus(path string, expectedStatus int) httpResponse {
	s.t.Helper()
	var response httpResponse
	require.EventuallyWithT(s.t, func(t *assert.CollectT) {
		var err error
		response, err = s.fetchPath(path, expectedStatus)
		assert.NoError(t, err)
	}, waitTimeout, pollInterval)
	return response
}

// fetchPath follows redirects, and returns an error unless the response has expectedStatus.
func (s serverProcess) fetchPath(path string, expectedStatus int) (httpResponse, error) {
	response, err := s.openPath(path)
	if err != nil {
		return httpResponse{}, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	if response.StatusCode != expectedStatus {
		return httpResponse{}, fmt.Errorf("GET %s: expected status %d, got %d", path, expectedStatus, response.StatusCode)
	}
	return httpResponse{header: response.Header, body: string(body)}, err
}

func (s serverProcess) openPath(path string) (*http.Response, error) {
	request, err := http.NewRequestWithContext(s.t.Context(), http.MethodGet, "http://"+s.address+path, nil)
	if err != nil {
		return nil, err
	}
	return http.DefaultClient.Do(request)
}

func (s serverProcess) openConnection() (net.Conn, error) {
	return new(net.Dialer).DialContext(s.t.Context(), "tcp", s.address)
}
