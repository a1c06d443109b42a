:root {
  color-scheme: light dark;
  --background: #e9dfd1;
  --text: #2a221c;
  --accent: #944f26;
  --on-accent: #f4ece0;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1a1612;
    --text: #f0e8dc;
    --accent: #e09971;
    --on-accent: #1a1612;
  }
}

body {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  text-align: center;
  text-wrap: balance;
}

main {
  max-width: 22rem;
  padding: 1.5rem;
}

h1 {
  margin: 0 0 2rem;
  font-size: 1.75rem;
  letter-spacing: -0.02em;
}

#app-link {
  display: block;
  margin-bottom: 2.5rem;
  padding: 0.875rem;
  border-radius: 2rem;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
  text-decoration: none;
}

#app-link:active {
  opacity: 0.8;
}

#code {
  margin: 0;
  font-size: 2.25rem;
  font-weight: 600;
  letter-spacing: 0.2em;
  user-select: all;
}
