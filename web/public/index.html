<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Snackbox</title>
    <meta
      name="description"
      content="A child fills a lunchbox from pictures, and the parents get a text with what to pack."
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FBF6EE" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1C1A19" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }

      /* Painted before any script runs, so a dark screen does not flash white. */
      html {
        background: #fbf6ee;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #1c1a19;
        }
      }

      /* A child's swipe must not reload the page, nor a double tap zoom it. Pinching still zooms. */
      html {
        overscroll-behavior: none;
      }
      * {
        touch-action: manipulation;
      }

      /* The app's scroll views scroll instead of the page. */
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>
      <p>Snackbox needs JavaScript.</p>
      <p lang="de">Snackbox braucht JavaScript.</p>
      <p lang="es">Snackbox necesita JavaScript.</p>
      <p lang="fr">Snackbox a besoin de JavaScript.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
