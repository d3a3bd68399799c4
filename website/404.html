<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Page not found · Groundtrack</title>
    <link rel="icon" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
  </head>
  <body>
    <noscript>Page not found. <a href="/">Go to Groundtrack</a></noscript>
    <div id="root"></div>
    <script type="module" src="/src/notFound/main.tsx"></script>
  </body>
</html>
