import com.freelancertracker.widget.Snapshot
import com.freelancertracker.widget.WidgetFigures
import com.freelancertracker.widget.Worked
import com.freelancertracker.widget.hoursAndMinutes
import java.time.ZoneId

/** Reads a case a line from widgetFigures.check.ts, and prints its figures as JSON. */
fun main() = generateSequence(::readlnOrNull).forEach { line ->
  val (now, zone, startedAt, goals, work) = line.split(";")
  fun numbers(list: String) = list.split(",").filter { it.isNotEmpty() }.map { it.toLongOrNull() }
  val snapshot = Snapshot(
    startedAt = startedAt.toLongOrNull(),
    goalSeconds = numbers(goals).requireNoNulls(),
    work = numbers(work).chunked(2) { (start, end) -> Worked(start!!, end) },
  )
  with(WidgetFigures(snapshot, now.toLong(), ZoneId.of(zone))) {
    println(
      """{"elapsedSeconds":${elapsedMs / 1000},"otherTimers":$otherTimers,"todaySeconds":$todaySeconds,""" +
        """"goalSeconds":$goalSeconds,"goalPct":$goalPct,"redrawAt":$redrawAt,""" +
        """"hours":"${hoursAndMinutes(todaySeconds)}"}""",
    )
  }
}
