<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Snackbox inbox</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
        --quiet-text: light-dark(#675d53, #bdb3a6);
        --failure: light-dark(#b3261e, #ffb4ab);
        background: light-dark(#fbf6ee, #1c1a19);
        color: light-dark(#2b2622, #f5efe6);
        font:
          16px/1.5 system-ui,
          sans-serif;
      }
      body {
        max-width: 40rem;
        margin: 2rem auto;
        padding: 0 1rem;
      }
      h1,
      h2,
      p {
        margin: 0;
      }
      h2 {
        font-size: 1rem;
      }
      header p,
      #empty,
      .details {
        color: var(--quiet-text);
      }
      label {
        display: flex;
        align-items: center;
        gap: 0.5rem;
        min-height: 44px;
        margin: 0.75rem 0;
      }
      input {
        width: 1.25rem;
        height: 1.25rem;
        margin: 0;
        accent-color: var(--failure);
      }
      article {
        margin-bottom: 0.75rem;
        padding: 1rem;
        border: 1px solid light-dark(#ddd2c2, #4b453f);
        border-radius: 1rem;
        background: light-dark(#fff, #36322e);
      }
      .details {
        display: flex;
        flex-wrap: wrap;
        gap: 0 0.5rem;
        margin-bottom: 0.25rem;
        font-size: 0.875rem;
      }
      .kind {
        color: light-dark(#1f7a4d, #6fd39b);
      }
      .kind.failed {
        color: var(--failure);
      }
      time {
        margin-left: auto;
      }
      .text {
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
    </style>
  </head>
  <body>
    <header>
      <h1>Inbox</h1>
      <p>The mails and texts that the development server sends. None leaves this computer.</p>
      <label
        ><input id="failure-switch" type="checkbox" role="switch" /> Make the SMS gateway
        fail</label
      >
    </header>
    <main>
      <p id="empty">Nothing yet. Request a sign-in code in the app, or confirm a lunchbox.</p>
      <div id="messages"></div>
    </main>

    <template id="message-template">
      <article>
        <div class="details">
          <strong class="kind"></strong><span class="to"></span><time></time>
        </div>
        <h2></h2>
        <p class="text"></p>
      </article>
    </template>

    <script type="module">
      const failureSwitch = document.querySelector('#failure-switch');

      function renderMessage({ kind, to, subject = '', text, receivedAt }) {
        const card = document.querySelector('#message-template').content.cloneNode(true);
        card.querySelector('.kind').textContent = kind;
        card.querySelector('.kind').classList.toggle('failed', kind === 'Failed text');
        card.querySelector('.to').textContent = `to ${to}`;
        card.querySelector('time').textContent = new Date(receivedAt).toLocaleTimeString();
        card.querySelector('h2').textContent = subject;
        card.querySelector('h2').hidden = subject === '';
        card.querySelector('.text').textContent = text;
        return card;
      }

      new EventSource('/events').addEventListener('message', (event) => {
        const { messages, isGatewayFailing } = JSON.parse(event.data);
        failureSwitch.checked = isGatewayFailing;
        document.querySelector('#empty').hidden = messages.length > 0;
        document.querySelector('#messages').replaceChildren(...messages.map(renderMessage));
      });

      failureSwitch.addEventListener('change', () => {
        fetch('/gateway', {
          method: 'PUT',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify({ isGatewayFailing: failureSwitch.checked }),
        });
      });
    </script>
  </body>
</html>
