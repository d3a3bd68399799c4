<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Page not found · Groundtrack</title>
    <!--shared-head-->
  </head>
  <body>
    <!--not-found-page-->
    <script type="module" src="/src/notFound/main.ts"></script>
  </body>
</html>
