<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <title>Join your crew · Roamcall</title>
    <meta
      name="description"
      content="See your crew on a live map, talk with one button and chat. No app or account needed."
    />
    <meta name="robots" content="noindex" />
    <meta name="color-scheme" content="only light" />
    <meta name="theme-color" content="#ffffff" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Roamcall" />
    <meta property="og:title" content="Join your crew on Roamcall" />
    <meta
      property="og:description"
      content="A live map, push-to-talk and chat. No app or account needed."
    />
    <meta property="og:image" content="/link-preview.png" />
    <meta property="og:image:width" content="1200" />
    <meta property="og:image:height" content="630" />
    <meta name="twitter:card" content="summary_large_image" />
    <link rel="icon" href="../src/assets/appIcon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="stylesheet" href="./document.css" />
    <script type="module" src="./main.jsx"></script>
  </head>
  <body>
    <main id="root">
      <div class="splash">
        <img src="../src/assets/appIcon.svg" alt="Roamcall is loading" width="72" height="72" />
        <noscript>Turn on JavaScript to join your crew.</noscript>
      </div>
    </main>
  </body>
</html>
