{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
<section class="card">
  {{ ui.card_header("Access", link_label="Activity", link_path="/admin/audit?actor_id=" ~ agent.id) }}
  <ul class="rows">
    {% if agent.is_active %}
    <li>
      {{ ui.identity(ui.icon_tile("key"), "Password", "Set by the agent" if agent.password_hash else "Not set") }}
      {% if agent.password_hash %}
      {% call forms.confirm_button("Reset password", path ~ "/reset-password", "Reset %s’s password?" % agent.name, "key", is_destructive=false) %}
        <p>The password stops working and they are signed out. A link to choose a new one goes to {{ agent.email }}.</p>
      {% endcall %}
      {% else %}
      {% call forms.confirm_button("Send invitation", path ~ "/reset-password", "Send %s a new invitation?" % agent.name, "mail", is_destructive=false) %}
        <p>The link goes to {{ agent.email }}, and replaces any earlier one.</p>
        <p>If their phone was lost, first check that whoever has it can no longer read this mailbox.</p>
      {% endcall %}
      {% endif %}
    </li>
    <li>
      {{ ui.identity(ui.icon_tile("keypad"), "PIN", "Set by the agent" if agent.pin_hash else "Chosen at their next sign-in") }}
      {% if agent.pin_hash %}
      {% call forms.confirm_button("Reset PIN", path ~ "/reset-pin", "Reset %s’s PIN?" % agent.name, "keypad", is_destructive=false) %}
        <p>They are signed out, and choose a new PIN at their next sign-in.</p>
        <p>Let their phone sync first: a collection that is still waiting on it will arrive as failed. Last sync: <strong>{{ last_sync }}</strong>.</p>
      {% endcall %}
      {% endif %}
    </li>
    {% endif %}
    <li>
      {{ ui.identity(ui.icon_tile("phone-portrait-outline"), "Phone", "Cut off a lost or stolen phone") }}
      {% call forms.confirm_button("Phone lost", path ~ "/phone-lost", "Cut off %s’s phone?" % agent.name, "phone-portrait-outline") %}
        <p>This ends their sessions, voids their password and PIN, and stops the phone from recording collections.</p>
        <p>Last sync: <strong>{{ last_sync }}</strong>. Cash collected since then may not be recorded yet. If it arrives, it is listed as failed for a supervisor to follow up.</p>
        <p>No invitation is sent, since their mailbox may be on that phone.</p>
      {% endcall %}
    </li>
    <li>
      {% if agent.is_active %}
      {{ ui.identity(ui.icon_tile("person"), "Account", "Their history is always kept") }}
      {% call forms.confirm_button("Deactivate", path ~ "/deactivate", "Deactivate %s?" % agent.name, "ban") %}
        <p>They are signed out and can’t sign in{{ ", and stop covering other branches" if covered_branches else "" }}. You can reactivate them later.</p>
        <p>A collection that is still waiting on their phone will arrive as failed. Last sync: <strong>{{ last_sync }}</strong>.</p>
      {% endcall %}
      {% else %}
      {{ ui.identity(ui.icon_tile("ban", "neutral"), "Account", "Deactivated, so they can’t sign in") }}
      {{ forms.post_button("Reactivate", path ~ "/reactivate") }}
      {% endif %}
    </li>
  </ul>
</section>
