/* Styled as a system prompt, so that it is not mistaken for a screen of the app. */
.simulated-lock {
  box-sizing: border-box;
  width: 20rem;
  padding: 1.75rem 1.25rem 1.25rem;
  border: none;
  border-radius: 1.75rem;
  background: light-dark(#ffffff, #2c2c2e);
  box-shadow: 0 1.5rem 4rem rgb(0 0 0 / 30%);
  color: light-dark(#1c1c1e, #f5f5f7);
  color-scheme: light dark;
  font:
    1rem/1.35 system-ui,
    sans-serif;
  text-align: center;
}

.simulated-lock::backdrop {
  background: rgb(0 0 0 / 45%);
  backdrop-filter: blur(6px);
}

.simulated-lock form {
  display: grid;
  gap: 0.5rem;
}

.simulated-lock svg {
  width: 4.5rem;
  margin: 0 auto 0.5rem;
  fill: none;
  stroke: light-dark(#0a60d6, #7ab8ff);
  stroke-linecap: round;
  stroke-width: 1.5;
}

.simulated-lock h2 {
  margin: 0;
  font-size: 1.125rem;
}

.simulated-lock p {
  margin: 0;
}

.simulated-lock p:last-of-type {
  margin-bottom: 0.75rem;
  color: light-dark(#5c5c61, #b8b8bd);
  font-size: 0.875rem;
}

.simulated-lock button {
  min-height: 3rem;
  border: none;
  border-radius: 1.5rem;
  background: light-dark(#ececf0, #444448);
  color: inherit;
  font: inherit;
  font-weight: 600;
  outline-offset: 2px;
  cursor: pointer;
}

.simulated-lock button[value='success'] {
  background: #0a60d6;
  color: #ffffff;
}

.simulated-lock button:active {
  opacity: 0.7;
}
