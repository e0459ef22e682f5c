/* Inter is close to both phones' system fonts. Icons set their font inline, which takes priority. */
body [dir="auto"],
svg text {
  font-family: Inter, system-ui, sans-serif;
  -webkit-font-smoothing: antialiased;
}

/* The phones' fonts are narrower than Inter. :where() lets a tracking class take priority. */
:where([dir="auto"]) {
  letter-spacing: -0.015em;
}

/* A phone draws neither scroll bars nor a focus ring around a text input. */
* {
  scrollbar-width: none;
}

/* Tailwind's reset overrides placeholderTextColor. */
body [dir="auto"]:placeholder-shown,
body [dir="auto"]::placeholder {
  color: var(--color-muted);
}

input:focus,
textarea:focus {
  outline: none;
}
