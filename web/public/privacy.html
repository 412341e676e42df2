<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Privacy | Due Ashore</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/assets/base.css" />
  </head>
  <body>
    <header><p>Due Ashore</p></header>
    <main>
      <section class="card">
        <h1>Privacy</h1>
        <p>
          Due Ashore tells the people a boater has chosen if the boater does not come back. It keeps
          what that takes. It has no advertising, and nothing is sold.
        </p>
      </section>
      <section class="card" id="stop">
        <h2>How to stop the texts</h2>
        <p>
          You get them because a boater made you their emergency contact. Their name and number are
          in the float plan or test text.
        </p>
        <p>
          <strong>Ask them to turn off your texts or remove you.</strong> Then they know to choose
          someone else.
        </p>
        <p>
          Replies are not read. You can block the sender, but the boater will not be told, and may
          go out believing that you would be alerted.
        </p>
      </section>
      <section class="card">
        <h2>What is kept</h2>
        <ul class="bullets">
          <li><strong>Your profile:</strong> name, address, mobile number and e-mail addresses.</li>
          <li>
            <strong>Your watercraft:</strong> what you enter about each, and its photo without the
            photo's metadata.
          </li>
          <li>
            <strong>Your contacts:</strong> the name, number and any e-mail address of those you
            choose. The rest of your address book stays on your phone.
          </li>
          <li>
            <strong>Your trips:</strong> each plan, your positions and battery level while the trip
            is open, and a log of the messages sent and to whom.
          </li>
        </ul>
        <p>Your phone also keeps a copy, so that the app works with no signal.</p>
      </section>
      <section class="card">
        <h2>Who can see it</h2>
        <ul class="bullets">
          <li>
            <strong>Your contacts</strong> are sent your name, number, plan and watercraft, a link
            to the trip and, if you are overdue, your last position.
          </li>
          <li>
            <strong>Anyone with a trip's link</strong> sees those, and your route, battery level,
            notes, photo and details for searchers. They never see your address, your e-mail or your
            contacts. From a day after the trip ends, the link shows no places, positions, notes or
            vehicle.
          </li>
          <li>
            <strong>Those who run Due Ashore</strong> can reach what is stored. Google Firebase
            stores it, and logs the address of each request. A text gateway and a mail service carry
            the messages.
          </li>
          <li>
            <strong>Mapbox</strong> draws the maps. It learns the IP address of whoever opens one
            and the area they look at, and counts how its maps are used. Map links open Google Maps.
          </li>
        </ul>
        <p>Due Ashore never calls a rescue service. Your contacts do.</p>
      </section>
      <section class="card">
        <h2>How to delete it</h2>
        <p>Everything is kept until you delete it in the app.</p>
        <ul class="bullets">
          <li>
            <strong>A trip:</strong> open it under Trips and delete it. Its route and message log go
            with it, and its link stops working.
          </li>
          <li>
            <strong>A contact or watercraft:</strong> delete it from its list. Past trips keep their
            own record of both until you delete those trips.
          </li>
          <li><strong>Everything:</strong> choose Delete account in Settings.</li>
        </ul>
        <p>
          An open trip has to be ended first. Messages that were already sent cannot be taken back.
        </p>
      </section>
    </main>
  </body>
</html>
