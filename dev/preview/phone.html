<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <title>Roamcall</title>
    <link rel="icon" href="/apple-touch-icon.png" />
    <link rel="stylesheet" href="./document.css" />
    <script type="module" src="./phone/main.jsx"></script>
  </head>
  <body>
    <div id="root">
      <div class="splash">
        <img src="/apple-touch-icon.png" alt="Roamcall is loading" width="72" height="72" />
      </div>
    </div>
  </body>
</html>
