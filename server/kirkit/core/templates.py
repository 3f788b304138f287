from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

ENVIRONMENT = Environment(
    loader=PackageLoader("kirkit"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)


def render_template(template_name: str, **values: object) -> str:
    """Render a file of kirkit/templates. Values are escaped in an .html template."""
    return ENVIRONMENT.get_template(template_name).render(values)
