<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Your Tercet invite</title>
    <style>
      body {
        display: grid;
        min-height: 100vh;
        margin: 0;
        place-items: center;
        background: #0b0b0e;
        color: #a9afb8;
        font:
          16px/1.45 system-ui,
          sans-serif;
        text-align: center;
      }
      main {
        max-width: 350px;
        padding: 20px;
      }
      h1 {
        margin: 16px 0 8px;
        color: #f5f5f7;
        font-size: 28px;
        line-height: 1.2;
      }
      a {
        display: block;
        margin: 28px 0;
        padding: 16px;
        border-radius: 20px;
        background: #f5f5f7;
        color: #0b0b0e;
        font-weight: 700;
        text-decoration: none;
      }
      code {
        display: block;
        padding: 16px;
        border: 1px solid #2a2d35;
        border-radius: 20px;
        background: #15161a;
        color: #f5f5f7;
        font-size: 24px;
        letter-spacing: 3px;
        user-select: all;
      }
    </style>
  </head>
  <body>
    <main>
      <svg width="72" height="72" viewBox="-36 -36 72 72" aria-hidden="true">
        <g fill="none" stroke-width="10" stroke-linecap="round" stroke-dasharray="44 200">
          <circle r="28" stroke="#ff5c68" transform="rotate(-75)" />
          <circle r="28" stroke="#ffb02e" transform="rotate(45)" />
          <circle r="28" stroke="#3ddc84" transform="rotate(165)" />
        </g>
      </svg>
      <h1>A coach invited you</h1>
      <p>You'll see who it is and what they can see before you accept.</p>
      <a href="tercet://invite/{{inviteCode}}">Open in Tercet</a>
      <p>
        No app yet? Install Tercet on your phone, then come back here. Or enter this code in
        Settings, under Your coach.
      </p>
      <code>{{inviteCode}}</code>
    </main>
  </body>
</html>
