from django.db import connection
from django.db.models import Expression, Model
from django.db.models.expressions import RawSQL


def precompile_expression(model: type[Model], expression: Expression) -> RawSQL:
    """Return `expression` as finished SQL, for queries whose FROM table is that of `model`.

    The ORM compiles an expression on each use, which for a large one costs more than its query.
    """
    query = model._default_manager.all().query
    resolved_expression = expression.resolve_expression(query)
    sql, parameters = query.get_compiler(connection=connection).compile(resolved_expression)
    return RawSQL(sql, parameters, output_field=resolved_expression.output_field)  # noqa: S611
