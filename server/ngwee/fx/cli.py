"""`flask fx import`."""

from pathlib import Path

import click
from flask.cli import AppGroup

from ngwee.audit import CLI_ACTOR
from ngwee.extensions import db
from ngwee.fx.import_plan import apply_import, check_rate_file, plan_import
from ngwee.fx.importer.limits import MAX_FILE_BYTES
from ngwee.fx.importer.records import RateFileError

commands = AppGroup("fx", help="Manage exchange rates.")


@commands.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--dry-run", is_flag=True, help="Report the result without writing it.")
def import_rates(file: Path, dry_run: bool) -> None:
    """Import the Bank of Zambia's workbook (.xlsx or CSV) or a date,currency,zmw_per_unit file."""
    with file.open("rb") as stream:
        content = stream.read(MAX_FILE_BYTES + 1)
    try:
        batch = check_rate_file(content)
    except RateFileError as error:
        raise click.ClickException(str(error)) from error
    file_name = click.format_filename(file.name)
    plan = plan_import(batch) if dry_run else apply_import(batch, file_name, CLI_ACTOR)
    db.session.commit()
    for cell in plan.skipped_cells:
        click.echo(f"Skipped {cell.format_location()}: {cell.reason}")
    for warning in plan.warnings:
        click.echo(f"Check: {warning}")
    click.echo(f"{'Dry run' if dry_run else 'Imported'}: {plan.counts.format_summary()}.")
