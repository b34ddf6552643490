<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Operator · Frontline Ideas</title>
    <link rel="icon" href="/app/favicon.ico" />
    <link rel="stylesheet" href="/operator/page.css" />
    <script type="module" src="/operator/page.js"></script>
  </head>
  <body>
    <header>
      <h1>Frontline Ideas <span>Operator</span></h1>
      <a href="/app/">Open the app</a>
    </header>
    <main>
      <form id="unlock" method="post" hidden>
        <h2>Enter the operator's token</h2>
        <p>
          The server prints a link with it when it starts. It is also in the
          data folder, as <code>operator-token</code>, unless
          <code>FRONTLINE_OPERATOR_TOKEN</code> sets it.
        </p>
        <label
          >Token
          <input name="token" type="password" autocomplete="off" required
        /></label>
        <p role="alert" hidden></p>
        <button>Continue</button>
      </form>

      <div id="desk" hidden>
        <section id="created" tabindex="-1" hidden>
          <h2></h2>
          <p></p>
          <a class="button" href="/app/">Sign in to the app</a>
        </section>

        <form id="organization" method="post">
          <h2>Set up an organization</h2>
          <p id="unanswered" hidden>
            The last try got no reply and may be stored already. Saving again
            stores it once, with any changes that you make here.
          </p>
          <label
            >Organization name
            <input name="orgName" autocomplete="organization" required
          /></label>
          <label
            ><span id="admin-label">First admin's e-mail</span>
            <input
              name="adminEmail"
              type="email"
              autocomplete="email"
              placeholder="name@company.com"
              aria-describedby="admin-hint"
              required
          /></label>
          <small id="admin-hint" hidden></small>
          <label
            >E-mail domains
            <input
              name="emailDomains"
              autocapitalize="none"
              placeholder="company.com"
              aria-describedby="domains-hint"
              required
          /></label>
          <small id="domains-hint"
            >Anyone with an address there can join as a member. Separate several
            with commas.</small
          >
          <div class="pair">
            <label
              >Currency
              <input
                name="currency"
                value="USD"
                maxlength="3"
                autocapitalize="characters"
                required
            /></label>
            <label
              >Hourly cost
              <input
                name="hourlyCost"
                inputmode="decimal"
                value="25"
                pattern="\s*\d+([.,]\d{1,2})?\s*"
                title="A number like 25 or 25.50"
                aria-describedby="cost-hint"
                required
            /></label>
          </div>
          <small id="cost-hint"
            >What an hour of work costs, for the return on investment. An admin
            can change both later.</small
          >
          <p role="alert" hidden></p>
          <button id="save">Create organization</button>
          <button id="cancel" class="secondary" type="button" hidden>
            Cancel
          </button>
        </form>

        <section id="requests">
          <h2>Access requests</h2>
          <p class="empty" hidden>Nobody has asked for access yet.</p>
          <ul></ul>
          <p role="alert" hidden></p>
          <button class="secondary more" hidden>Show more</button>
        </section>

        <section id="organizations">
          <h2>Organizations</h2>
          <p class="empty" hidden>None is set up yet.</p>
          <ul></ul>
          <p role="alert" hidden></p>
          <button class="secondary more" hidden>Show more</button>
        </section>
      </div>
    </main>

    <template id="item">
      <li>
        <div>
          <h3></h3>
          <p></p>
          <small></small>
        </div>
        <div class="actions"></div>
      </li>
    </template>
  </body>
</html>
