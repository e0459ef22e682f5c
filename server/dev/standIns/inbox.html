<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Toothnote dev inbox</title>
    <style>
      :root {
        color-scheme: light dark;
      }
      body {
        max-width: 44rem;
        margin: 2rem auto;
        padding: 0 1rem;
        font:
          16px/1.5 system-ui,
          sans-serif;
        background: light-dark(#f6f9f9, #070c0c);
      }
      article {
        margin: 1rem 0;
        padding: 1rem;
        border: 1px solid light-dark(#dfe7e6, #243232);
        border-radius: 12px;
        background: light-dark(#fff, #121b1b);
      }
      h2 {
        margin: 0;
        font-size: 1.1rem;
      }
      p {
        margin: 0;
        color: light-dark(#586867, #9aaba9);
      }
      pre {
        font: inherit;
        white-space: pre-wrap;
      }
    </style>
  </head>
  <body>
    <h1>Toothnote dev inbox</h1>
    <p>Mail to practices and support stops here, newest first. Reload to see more.</p>
    <template>
      <article>
        <h2></h2>
        <p></p>
        <pre></pre>
      </article>
    </template>
    <script type="module">
      const response = await fetch("/mail");
      for (const mail of (await response.json()).reverse()) {
        const article = document.querySelector("template").content.cloneNode(true);
        article.querySelector("h2").textContent = mail.subject;
        article.querySelector("p").textContent = `To ${mail.to} · Reply to ${mail.replyTo}`;
        article.querySelector("pre").textContent = mail.text;
        document.body.append(article);
      }
    </script>
  </body>
</html>
