// Prepended to every vertex shader: the replay's time, and which events are shown.

// The time since the focused event's launch. It drives every animation of a replay.
uniform float uFocusTimeMs;
// x: the focused event's index, or -1. y: how many other events are shown. z: their opacity.
uniform vec3 uFocus;
uniform vec3 uPreviousFocus;
// The progress (0 to 1) of the cross-fade from uPreviousFocus to uFocus.
uniform float uFocusTransition;

const float COMPLETED_TIME_MS = 1e6;

bool isFocused(float eventIndex) {
  return eventIndex == uFocus.x;
}

// Only the focused event animates. Every other one is drawn in its final state.
float getEventTimeMs(float eventIndex) {
  return isFocused(eventIndex) ? uFocusTimeMs : COMPLETED_TIME_MS;
}

float getOpacityForFocus(float eventIndex, vec3 focus) {
  if (eventIndex == focus.x) return 1.0;
  return eventIndex < focus.y ? focus.z : 0.0;
}

float getEventOpacity(float eventIndex) {
  return mix(
    getOpacityForFocus(eventIndex, uPreviousFocus),
    getOpacityForFocus(eventIndex, uFocus),
    uFocusTransition
  );
}
