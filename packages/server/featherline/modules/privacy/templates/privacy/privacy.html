{% extends "web_pages/base.html" %}

{% block title %}Your privacy{% endblock %}
{% block tag %}Privacy{% endblock %}

{% block content %}
<p>Featherline stores what it needs to run tournaments, sessions and clubs. It has no adverts and sets no cookies.</p>

<section class="prose">
  <h2>What anyone can see</h2>
  <ul>
    <li>Your name, photo and club.</li>
    <li>Your matches, results and statistics, and the published draws you’re in.</li>
    <li>The sessions you host, join or wait for, and the reports and photos you post.</li>
  </ul>
</section>

<section class="prose">
  <h2>What only some people see</h2>
  <ul>
    <li>
      <strong>The organisers of a tournament you enter</strong> see, and can export, your email address and your entry
      form: name, gender, birth year, phone number and club. Your partners and teammates don’t.
    </li>
    <li><strong>The owner of a tournament you help to run</strong> sees your email address, and its organisers see the changes you make.</li>
    <li><strong>A club’s admins</strong> see your application and its message.</li>
    <li>
      <strong>Featherline’s moderators</strong> see your name and note when you report something. The person you report
      isn’t told who sent it.
    </li>
    <li>
      <strong>Only you</strong> see who you follow, who you’ve blocked and your notifications, and the birth year and
      phone number in your profile until you enter a tournament. Your gender also sets the match type suggested to a
      session’s host.
    </li>
  </ul>
</section>

<section class="prose">
  <h2>Location and photos</h2>
  <p>
    If you allow it, your approximate location is sent to our server to sort sessions by distance. It isn’t stored or
    logged there. A map pin that you add to a session is public.
  </p>
  <p>We receive only the photos you choose, and remove their metadata, such as where they were taken.</p>
</section>

<section class="prose">
  <h2>Other services</h2>
  <ul>
    <li>
      <strong>Bugsnag</strong>, if crash reports are on in your copy of the app, is told when the app starts, crashes or
      can’t complete a request. It gets the error, the app’s version and state, your device’s model, system and
      connection, a random ID for the device and its IP address. It never gets your name, email address or account ID.
    </li>
    <li><strong>Apple or Google</strong> supplies the map, and so learns which area you’re looking at.</li>
    <li><strong>Our mail server</strong> delivers your sign-in codes and notification emails.</li>
  </ul>
</section>

<section class="prose">
  <h2>How long we keep it</h2>
  <ul>
    <li>Your profile, entries and notifications: until you delete your account.</li>
    <li>A sign-in code works for {{ code_lifetime_minutes }} minutes, and a device stays signed in for {{ token_lifetime_days }} days.</li>
    <li>A photo that you upload but don’t use: about a day.</li>
    <li>Something you report: until a moderator has reviewed it.</li>
    <li>The app keeps what you’ve viewed on your device, for use offline. Signing out clears it.</li>
    <li>
      If someone invites you by email, we keep your address for your first sign-in. To remove it, sign in and delete the
      account.
    </li>
  </ul>
</section>

<section class="prose">
  <h2>Deleting your account</h2>
  <p>
    In the app, open Me, then Settings, then Delete account, or use the button below. It takes effect at once. It erases
    your email address, profile, photo, entry forms, club membership and applications, reports, follows, blocks and
    notifications.
  </p>
  <p>
    Your results stay under “Anonymous player”, so that other people’s records are complete. The names and descriptions
    of the clubs, teams, sessions and tournaments you created stay too, as does a club’s logo. Deleting can’t reach
    emails already sent, lists that an organiser has exported, or server backups made earlier.
  </p>
</section>

<a class="button" href="/workspace/account">Delete my account on the web</a>
{% if contact_email %}
<p class="caption">Questions? Email <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
{% endif %}
{% endblock %}
