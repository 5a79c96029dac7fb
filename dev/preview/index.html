<!DOCTYPE html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Atino</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <div id="root"></div>
    <aside id="controls" lang="en"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
