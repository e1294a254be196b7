/* Where a browser's defaults differ from a phone's. */
textarea {
  field-sizing: content;
}

#root :is(input, textarea):focus {
  outline: none;
}

svg {
  flex-shrink: 0;
}

:where(#root [dir="auto"]) {
  min-width: 0;
}
