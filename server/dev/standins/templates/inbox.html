<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Development inbox</title>
    <style>
      body { font: 16px/1.5 system-ui, sans-serif; max-width: 44rem; margin: 2rem auto; padding: 0 1rem; }
      article { border-top: 1px solid #8886; padding: 1rem 0; }
      h2 { font-size: 1.1rem; margin: 0; }
      pre { font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }
    </style>
  </head>
  <body>
    <h1>Development inbox</h1>
    <p>Mail that Tickwell sent on this machine. <a href="">Check for new mail</a></p>
    {% for mail in messages %}
    <article>
      <h2>{{ mail.subject }}</h2>
      <small>To {{ mail.to | join(', ') }} at {{ mail.received_at.strftime('%H:%M:%S') }} UTC</small>
      <pre>{{ mail.text | urlize(extra_schemes=['tickwell://', 'exp://', 'http://']) }}</pre>
    </article>
    {% else %}
    <article>No mail yet. Ask for a sign-in link in the app.</article>
    {% endfor %}
  </body>
</html>
