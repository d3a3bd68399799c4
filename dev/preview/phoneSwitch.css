/* Gives react-native-web's switch, whose children are track, thumb and input, a phone's size and colour. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > :nth-child(1) {
  width: 100%;
  height: 100%;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > :nth-child(2) {
  left: 2px;
  width: 27px !important;
  height: 27px !important;
  margin: 2px 0 !important;
  background-color: #fff !important;
}

div:has(> input[role='switch']:checked) > :nth-child(2) {
  left: 22px;
}
