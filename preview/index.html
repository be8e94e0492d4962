<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Leave Time demo</title>
  </head>
  <body>
    <header id="toolbar"></header>
    <main id="phone"></main>
    <section id="overlay" aria-label="Lock Screen and alerts"></section>
    <aside id="panel"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
