<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Sign in to Milepost</title>
    <link rel="stylesheet" href="static/sign-in.css" />
    <script type="module" src="static/sign-in.js"></script>
  </head>
  <body>
    <main>
      <h1>Sign in to Milepost</h1>
      <section id="complete-link" hidden>
        <a id="app-link">Open Milepost</a>
        <p>On another device? Type this code in the app.</p>
        <p id="code"></p>
      </section>
      <p id="incomplete-link">
        Open Milepost and type the code from your email.
      </p>
    </main>
  </body>
</html>
