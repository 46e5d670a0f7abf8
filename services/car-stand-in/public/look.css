body {
  font-family: system-ui, sans-serif;
}
