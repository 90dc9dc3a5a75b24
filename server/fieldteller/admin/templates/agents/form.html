{% extends "layouts/page.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% block title %}{{ "Edit agent" if agent else "Invite an agent" }}{% endblock %}
{% block content %}
{% set back_path = "/admin/agents/" ~ agent.id if agent else "/admin/agents" %}
{% set role_descriptions = {"agent": "Collects cash, transfers and sends applications.", "supervisor": "Also decides approvals and sees colleagues’ history."} %}
{{ ui.page_header(self.title(), agent.name if agent else none, back_path) }}
{% if form.branch_id.choices | length == 1 %}
<section class="card">
  {% call ui.empty_state("business", "Add a branch first", "Every agent belongs to a branch.") %}
    {{ ui.link_button("Add a branch", "/admin/branches/new", "add") }}
  {% endcall %}
</section>
{% else %}
{% call forms.post_form(form, "card form agent-form") %}
  {% call forms.section("Person", "A new e-mail address signs the agent out." if agent else "They choose their own password and PIN.") %}
    {{ forms.field(form.name) }}
    {{ forms.field(form.email) }}
  {% endcall %}
  {% call forms.section("Role and branch", "A change here signs the agent out." if agent else "An agent searches the customers of their own branch.") %}
    <fieldset class="options">
      <legend>{{ form.role.label.text }}</legend>
      {% for option in form.role %}
      <label>{{ option() }}<span><strong>{{ option.label.text }}</strong><span class="note">{{ role_descriptions[option.data] }}</span></span></label>
      {% endfor %}
      {% if form.role.errors %}<p class="field-error">Choose a role.</p>{% endif %}
    </fieldset>
    {{ forms.field(form.branch_id) }}
    <div class="supervisor-only">{{ forms.field(form.approval_limit_minor) }}</div>
  {% endcall %}
  {% call forms.section("Limits", "Leave a limit empty to use the bank’s default, shown in grey.") %}
    {% for limit in [form.transaction_limit_minor, form.daily_collection_limit_minor, form.daily_transfer_limit_minor] %}
    {{ forms.field(limit, placeholder=bank[limit.name] | amount) }}
    {% endfor %}
  {% endcall %}
  {{ forms.footer("Save" if agent else "Send invitation", back_path) }}
{% endcall %}
{% endif %}
{% endblock %}
