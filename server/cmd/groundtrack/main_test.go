package main

import (
	"os"
	"testing"
)

// runMainVariable makes the test binary behave as the groundtrack command, so that a test can kill it.
const runMainVariable = "GROUNDTRACK_TEST_RUN_MAIN"

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	m.Run()
}
