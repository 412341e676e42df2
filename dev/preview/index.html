<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Due Ashore dev page</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <iframe src="./phone.html" title="The app" allow="autoplay"></iframe>
    <main id="panel"></main>
    <script type="module" src="./panel/index.tsx"></script>
  </body>
</html>
