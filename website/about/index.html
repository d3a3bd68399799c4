<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>About and privacy · Groundtrack</title>
    <meta
      name="description"
      content="What Groundtrack shows, where its reports come from, and why it collects nothing about you."
    />
    <!--shared-head-->
  </head>
  <body>
    <!--about-page-->
    <script type="module" src="/src/about/main.ts"></script>
  </body>
</html>
