<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Sign in to Tickwell</title>
    <style>
      :root {
        color-scheme: light dark;
        --surface: light-dark(#fff, #181d26);
        --border: light-dark(#e2e6f0, #29303d);
        --primary: light-dark(#2d69af, #6fa8ea);
      }
      body {
        max-width: 400px;
        margin: 0 auto;
        padding: 56px 16px;
        font: 15px/21px system-ui, sans-serif;
        background: light-dark(#f7f7f7, #0f1319);
        color: light-dark(#313131, #edf0f5);
      }
      h1 { margin: 20px 0 8px; font-size: 28px; line-height: 34px; }
      p { margin: 8px 0 20px; color: light-dark(#6c6c6c, #9aa3b2); }
      a, code {
        display: block;
        margin-bottom: 12px;
        padding: 14px;
        border: 1px solid var(--border);
        border-radius: 8px;
        background: var(--surface);
        color: inherit;
        text-align: center;
      }
      a { font-weight: 600; text-decoration: none; }
      a.primary { border-color: var(--primary); background: var(--primary); color: var(--surface); }
      code { overflow-wrap: anywhere; user-select: all; -webkit-user-select: all; }
      h2 { margin: 32px 0 0; font-size: 17px; }
    </style>
  </head>
  <body>
    <main>
      <svg width="56" height="56" viewBox="0 0 56 56" aria-hidden="true">
        <rect width="56" height="56" rx="14" fill="#2d69af" />
        <path d="M13 30l9 11 21-25M32 16h11v11" fill="none" stroke="#fff" stroke-width="5"
          stroke-linecap="round" stroke-linejoin="round" />
      </svg>
      <h1>Sign in to Tickwell</h1>
      <p>Choose where to continue. This link works once.</p>
      <a class="primary" href="{{ app_link }}">Open the phone app</a>
      <a href="{{ web_link }}">Continue in this browser</a>
      <h2>On another device?</h2>
      <p>Paste this code into the app's sign-in screen. Never give it to anyone else.</p>
      <code>{{ token }}</code>
    </main>
  </body>
</html>
