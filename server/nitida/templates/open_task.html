<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <meta name="color-scheme" content="light dark">
  <meta http-equiv="refresh" content="0; url={{ app_url }}">
  <title>Nitida</title>
  <style>
    :root { --background: #F4F6FA; --text: #16202F; --muted: #5C6B7F; --primary: #2463EB; --on-primary: #FFFFFF; }
    @media (prefers-color-scheme: dark) {
      :root { --background: #11141D; --text: #E7EBEF; --muted: #95A1B2; --primary: #6AA5FB; --on-primary: #0B1220; }
    }
    body {
      display: grid; place-items: center; min-height: 100vh; margin: 0;
      background: var(--background); color: var(--text); font: 16px/1.5 system-ui, sans-serif;
    }
    main { max-width: 360px; padding: 24px; text-align: center; }
    h1 { margin: 16px 0 24px; font-size: 22px; line-height: 1.3; }
    a {
      display: block; padding: 14px 24px; border-radius: 12px; background: var(--primary);
      color: var(--on-primary); font-size: 17px; font-weight: 600; text-decoration: none;
    }
    a:active { opacity: 0.8; }
    p { margin: 24px 0 0; color: var(--muted); font-size: 14px; }
  </style>
</head>
<body>
  <main>
    <svg width="72" height="72" viewBox="0 0 64 64" role="img" aria-label="Nitida">
      <rect width="64" height="64" rx="16" fill="#2463EB"/>
      <path d="M32 12 52 31H46V50H18V31H12Z" fill="#FFFFFF"/>
      <path d="M32 27Q33.5 35.5 42 37Q33.5 38.5 32 47Q30.5 38.5 22 37Q30.5 35.5 32 27Z" fill="#2463EB"/>
    </svg>
    <h1>{{ strings.link.title }}</h1>
    <a href="{{ app_url }}">{{ strings.link.open }}</a>
    <p>{{ strings.link.help }}</p>
  </main>
</body>
</html>
