<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Barefoot</title>
    <link rel="stylesheet" href="/preview.css" />
    <script src="/canvaskit.js"></script>
  </head>
  <body>
    <div id="root"></div>
    <aside id="control-panel"></aside>
  </body>
</html>
