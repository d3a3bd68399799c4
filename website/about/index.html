<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>About and privacy · Groundtrack</title>
    <meta
      name="description"
      content="What Groundtrack shows, where its reports come from, and why it collects nothing about you."
    />
    <link rel="icon" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
  </head>
  <body>
    <noscript
      >Groundtrack summarises published reports and is not a warning system. It has no accounts,
      cookies or tracking. The rest of this page needs JavaScript.</noscript
    >
    <div id="root"></div>
    <script type="module" src="/src/about/main.tsx"></script>
  </body>
</html>
