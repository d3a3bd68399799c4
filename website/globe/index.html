<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Groundtrack globe</title>
  </head>
  <body style="margin: 0; overflow: hidden; background: #151718">
    <script type="module" src="../src/globe/main.ts"></script>
  </body>
</html>
