/* Makes react-native-web's controls look as they do on a phone. */

/* A multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}

/* A Switch keeps its thumb color while it is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
