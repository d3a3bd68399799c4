<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!--link-preview-->
    <title>Groundtrack</title>
    <meta
      name="description"
      content="Published reports of strikes on seven fronts, replayed on a globe. Not a warning system."
    />
    <meta property="og:type" content="website" />
    <meta property="og:title" content="Groundtrack" />
    <meta property="og:description" content="Published reports of strikes, replayed on a globe." />
    <meta property="og:image" content="/social-preview.png" />
    <meta name="twitter:card" content="summary_large_image" />
    <!--/link-preview-->
    <!--shared-head-->
    <link rel="preload" href="/days/index.json" as="fetch" crossorigin vite-ignore />
  </head>
  <body>
    <noscript
      >Groundtrack needs JavaScript to show its globe and its reports.
      <a href="/about/" class="text-link">About and privacy</a></noscript
    >
    <div id="root"></div>
    <script type="module" src="/src/home/main.tsx"></script>
  </body>
</html>
