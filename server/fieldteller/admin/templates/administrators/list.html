{% extends "layouts/page.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% block title %}Administrators{% endblock %}
{% block content %}
{% call ui.page_header("Administrators", "They run the back office. They can’t move money or decide submissions.") %}
  {{ ui.link_button("Invite an administrator", "/admin/administrators/new", "person-add") }}
{% endcall %}
<section class="card">
  {% call ui.table("Administrators") %}
  <thead><tr><th>Name</th><th class="wide-only">Last sign-in</th><th>Status</th><th class="number">Actions</th></tr></thead>
  <tbody>
    {% for administrator in administrators %}
    {% set path = "/admin/administrators/" ~ administrator.id %}
    {% set is_own_row = administrator.id == current_administrator.id %}
    <tr>
      <td>{{ ui.identity(ui.avatar(administrator.name), administrator.name ~ (" (you)" if is_own_row else ""), administrator.email) }}</td>
      <td class="time wide-only">{{ administrator.last_signed_in_at | time if administrator.last_signed_in_at else "Never" }}</td>
      <td>{{ ui.access_pill(administrator, invited_ids) }}</td>
      <td>
        <div class="actions">
          {% if is_own_row %}
          {{ ui.link_button("Change password", "/admin/administrators/password", variant="secondary") }}
          {% elif administrator.is_active %}
          {% call forms.confirm_button("Reset password" if administrator.password_hash else "Send invitation", path ~ "/reset-password", "Send %s a new link?" % administrator.name, "key", is_destructive=false) %}
            <p>Any earlier password or link stops working. A link to choose a password goes to {{ administrator.email }}.</p>
          {% endcall %}
          {% call forms.confirm_button("Deactivate", path ~ "/deactivate", "Deactivate %s?" % administrator.name, "ban") %}
            <p>They are signed out and can’t sign in. You can reactivate them later.</p>
          {% endcall %}
          {% else %}
          {{ forms.post_button("Reactivate", path ~ "/reactivate") }}
          {% endif %}
        </div>
      </td>
    </tr>
    {% endfor %}
  </tbody>
  {% endcall %}
</section>
{% if administrators | selectattr("is_active") | list | length == 1 %}
{{ ui.banner("You are the only administrator. Invite a second one, so that someone can reset your password.") }}
{% endif %}
{% endblock %}
